-- A business that is newer than the statistics is taken to have one row. Every index that starts with
-- business_id then looks as good as the right one, and a look-up can scan the whole business.
ALTER TABLE changes ALTER business_id SET STATISTICS 0;
ALTER TABLE suppliers ALTER business_id SET STATISTICS 0;
ALTER TABLE products ALTER business_id SET STATISTICS 0;
ALTER TABLE product_keys ALTER business_id SET STATISTICS 0;
ALTER TABLE box_links ALTER business_id SET STATISTICS 0;
ALTER TABLE receipts ALTER business_id SET STATISTICS 0;
ALTER TABLE receipt_lines ALTER business_id SET STATISTICS 0;
ALTER TABLE scan_events ALTER business_id SET STATISTICS 0;
ALTER TABLE report_sends ALTER business_id SET STATISTICS 0;
