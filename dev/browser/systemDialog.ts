import { fonts, radii, spacing } from '@/lib/tokens';

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  css: string,
  text = '',
): HTMLElementTagNameMap[Tag] {
  const made = document.createElement(tag);
  made.style.cssText = css;
  made.textContent = text;
  return made;
}

/** Stands in for a screen of the phone's own. Gives the chosen label, or "" after Escape. */
export function showSystemDialog(
  title: string,
  message: string,
  choices: string[],
): Promise<string> {
  const dialog = element(
    'dialog',
    `display:grid;gap:${spacing.sm}px;width:270px;padding:${spacing.gutter}px;border:0;
     border-radius:${radii.lg}px;color-scheme:light dark;font:15px/21px ${fonts.regular}`,
  );
  dialog.ariaLabel = title;
  dialog.append(
    element('h2', `margin:0;font:17px ${fonts.semibold}`, title),
    element('p', `margin:0 0 ${spacing.sm}px;overflow-wrap:anywhere`, message),
    ...choices.map((choice) => {
      const css = `min-height:44px;border:0;border-radius:22px;font:15px ${fonts.semibold}`;
      const button = element('button', css, choice);
      button.onclick = () => dialog.close(choice);
      return button;
    }),
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}
