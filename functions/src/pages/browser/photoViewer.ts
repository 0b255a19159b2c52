import { part } from './dom';
import { afresh, clearTrouble, explainTrouble } from './trouble';

function watchLoading(picture: HTMLImageElement): void {
  const source = picture.src;

  function settle(): void {
    if (!picture.naturalWidth)
      return void explainTrouble(source, false, () => (picture.src = afresh(source)));
    document.querySelector('.stand-in')?.remove();
    clearTrouble();
  }

  picture.addEventListener('load', settle);
  picture.addEventListener('error', settle);
  if (picture.complete) settle();
}

/** Opens the photo over the whole screen, where a tap zooms in on the spot that was tapped. */
export function enhancePhoto(link: HTMLAnchorElement): void {
  const picture = part<HTMLImageElement>('.picture', link);
  const viewer = part('.viewer');
  const pane = part('.pane', viewer);
  const close = part('.close', viewer);
  const zoom = part('.zoom', viewer);

  function setOpen(open: boolean): void {
    // The picture itself moves, since a copy would be fetched again. Its place keeps its height.
    link.style.height = open ? `${link.offsetHeight}px` : '';
    if (open) zoom.append(picture);
    else part('.glass', link).before(picture);
    zoom.setAttribute('aria-pressed', 'false');
    viewer.hidden = !open;
    document.documentElement.classList.toggle('viewing', open);
    (open ? close : link).focus({ preventScroll: true });
  }

  link.addEventListener('click', (event) => {
    event.preventDefault();
    setOpen(true);
  });
  close.addEventListener('click', () => setOpen(false));
  zoom.addEventListener('click', ({ clientX, clientY, detail }) => {
    zoom.setAttribute('aria-pressed', String(zoom.getAttribute('aria-pressed') !== 'true'));
    if (picture.src !== link.href) picture.src = link.href;
    const byKeyboard = detail === 0;
    pane.scrollTo(
      (pane.scrollWidth - pane.clientWidth) * (byKeyboard ? 0.5 : clientX / pane.clientWidth),
      (pane.scrollHeight - pane.clientHeight) * (byKeyboard ? 0.5 : clientY / pane.clientHeight),
    );
  });
  document.addEventListener('keydown', (event) => {
    if (viewer.hidden) return;
    if (event.key === 'Escape') setOpen(false);
    if (event.key !== 'Tab') return;
    event.preventDefault();
    (document.activeElement === close ? zoom : close).focus();
  });
  watchLoading(picture);
}
