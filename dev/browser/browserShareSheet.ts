import type { ShareSheet } from '../../src/types/services';

const ELEMENT_ID = 'share-sheet';

/** Shows the exact message in a panel, in place of the system share sheet. */
export const browserShareSheet: ShareSheet = {
  async shareText(message) {
    document.getElementById(ELEMENT_ID)?.remove();
    const panel = document.createElement('aside');
    panel.id = ELEMENT_ID;

    const caption = document.createElement('small');
    caption.textContent = 'A phone opens its share sheet with this text';
    const text = document.createElement('pre');
    text.dataset.testid = 'shared-text';
    text.textContent = message;
    const closeButton = document.createElement('button');
    closeButton.textContent = 'Close share sheet';
    closeButton.onclick = () => panel.remove();

    panel.append(caption, text, closeButton);
    document.body.append(panel);
  },
};
