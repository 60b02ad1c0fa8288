export const API_PATH = '/api';
export const BARCODE_READER_PATH = '/zxing_reader.wasm';
