export const VAULT_KEY = 'tallybay.session';

export const vault = {
    read: async () => localStorage.getItem(VAULT_KEY),
    write: async (text) => localStorage.setItem(VAULT_KEY, text),
    clear: async () => localStorage.removeItem(VAULT_KEY),
};
