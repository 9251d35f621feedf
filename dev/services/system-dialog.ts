/**
 * Shows a plain dialog where a phone would show system UI. Resolves to the label of the pressed
 * button, or to an empty string after Escape.
 */
export function showSystemDialog(
  title: string,
  message: string,
  buttonLabels: string[],
): Promise<string> {
  const heading = document.createElement('h3');
  heading.textContent = title;
  const paragraph = document.createElement('p');
  paragraph.textContent = message;

  const form = document.createElement('form');
  form.method = 'dialog';
  form.style.cssText = 'display: grid; gap: 8px; grid-auto-rows: 44px';
  for (const label of buttonLabels) {
    const button = document.createElement('button');
    button.textContent = label;
    button.value = label;
    form.append(button);
  }

  const dialog = document.createElement('dialog');
  dialog.ariaLabel = title;
  dialog.style.cssText = 'width: 240px; border: 0; border-radius: 12px; font: 15px system-ui';
  dialog.append(heading, paragraph, form);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}
