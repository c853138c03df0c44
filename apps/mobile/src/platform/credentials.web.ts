const KEY = 'multisport.credentials';

export const credentialVault = {
  read: async (): Promise<string | null> => localStorage.getItem(KEY),
  write: async (secret: string): Promise<void> => localStorage.setItem(KEY, secret),
  clear: async (): Promise<void> => localStorage.removeItem(KEY),
};
