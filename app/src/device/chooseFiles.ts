interface Choice {
  accept: string;
  multiple?: boolean;
  camera?: boolean;
}

/** Opens the browser's file chooser. Empty if it was cancelled. */
export function chooseFiles({accept, multiple = false, camera}: Choice): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', accept, multiple, hidden: true});
  if (camera) input.setAttribute('capture', 'environment');
  // Safari fires no event on an input that is outside the document.
  document.body.append(input);

  return new Promise(resolve => {
    const finish = (): void => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}
