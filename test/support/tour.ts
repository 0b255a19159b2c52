import type { Page } from '@playwright/test';

import { openCapture } from './capture';
import { button, openMemory, textbox } from './compose';
import { row } from './settings';
import { openTab } from './storyholders';

type Look = (name: string) => Promise<void>;

function guide(page: Page, look: Look) {
  const press = (name: string) => row(page, name).first().click();
  const visit = async (name: string) => {
    await press(name);
    await look(name);
  };
  /** Opens a sheet or dialog, and closes it again. */
  const peek = async (name: string) => {
    const dialog = page.getByRole('dialog');
    await press(name);
    await dialog.getByRole('button', { disabled: false }).first().click({ trial: true });
    await look(name);
    await page.keyboard.press('Escape');
    await dialog.waitFor({ state: 'detached' });
  };
  return { press, visit, peek, back: () => button(page, 'Back').or(button(page, 'Close')).click() };
}

/** Walks through the sample archive. Each starts on the Archive, and calls `look` at every stop. */
export const tours: Record<string, (page: Page, look: Look) => Promise<void>> = {
  async memories(page, look) {
    const { press, visit, peek, back } = guide(page, look);
    await row(page, 'How we met').waitFor();
    await look('Archive');
    for (const filter of ['Kind', 'Person', 'Dates']) await peek(filter);
    await visit('Show as list');

    await openMemory(page, 'How we met');
    await look('A held memory');
    await peek('More');
    await peek('Send now');
    await visit('Reschedule');
    await back();
    await visit('Edit');
    await peek('More people');
    await peek('Ada, by');
    await back();
    await back();

    await openMemory(page, 'The old orchard');
    await peek('Enlarge the photo');
    await back();
    await press('Needs you');
    await visit('The coast road');
    await peek('Fix');
    await peek('Options for Ada');
    await back();

    for (const mode of ['Video', 'Voice', 'Write', 'Upload'] as const) {
      await openCapture(page, mode);
      await look(mode);
    }
  },

  async storyholders(page, look) {
    const { visit, peek, back, press } = guide(page, look);
    await openTab(page, 'Storyholders');
    await row(page, 'Ada Lind').waitFor();
    await look('Storyholders');
    await visit('Import');
    await press('Continue');
    await page.getByRole('checkbox', { name: 'Amara' }).waitFor();
    await look('Contacts');
    await back();

    await visit('Ada Lind');
    await peek('Delete');
    await visit('Family');
    await visit('Edit');
    await back();
    await back();
    await visit('Edit');
    await textbox(page, 'Phone').fill('020 7946 0958');
    await peek('United Kingdom');
  },

  async sparks(page, look) {
    const { visit, peek, back } = guide(page, look);
    await openTab(page, 'Sparks');
    await row(page, 'What did the kitchen').first().waitFor();
    await look('Sparks');
    await visit('What did the kitchen');
    await back();
    await visit('New request');
    await peek('Browse all ideas');
  },

  async settings(page, look) {
    const { visit, peek, back } = guide(page, look);
    await visit('Settings');
    await peek('Links expire');
    for (const screen of ['Nora Lind', 'Who can see what', 'Export everything', 'Delete account']) {
      await visit(screen);
      await back();
    }
  },
};
