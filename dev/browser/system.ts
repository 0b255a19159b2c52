import { setStringAsync } from 'expo-clipboard';
import type { ContactsAccess } from '@/services/contacts';
import type { System } from '@/services/system';
import { phoneSettings } from './settings';
import { showSystemDialog } from './systemDialog';

const CONTACTS_CHOICES: Record<string, ContactsAccess> = {
  'Share all contacts': 'granted',
  'Share some contacts': 'limited',
  'Share no contacts': 'denied',
};

export const system: System = {
  async openSettings() {
    const choice = await showSystemDialog(
      'System settings',
      'In a browser, the camera and microphone are allowed from the icon beside the address.',
      [...Object.keys(CONTACTS_CHOICES), 'Back to Tillthen'],
    );
    const access = CONTACTS_CHOICES[choice];
    if (access) localStorage.setItem(phoneSettings.contactsAccess, access);
    // This is what tells AppState that the app is in front again.
    document.dispatchEvent(new Event('visibilitychange'));
  },

  openUrl(url) {
    window.open(url, '_blank', 'noopener,noreferrer');
    return Promise.resolve();
  },

  async share(url) {
    const choice = await showSystemDialog('Share', url, ['Copy', 'Cancel']);
    if (choice === 'Copy') await system.copy(url);
  },

  async copy(text) {
    await setStringAsync(text);
  },

  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return Number(localStorage.getItem(phoneSettings.freeBytes) ?? quota - usage);
  },
};
