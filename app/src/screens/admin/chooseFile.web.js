// Opens the browser's file picker, which web views on both phones also show.
export function chooseFile(onChosen) {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  input.addEventListener('change', () => onChosen(input.files[0]));
  for (const ending of ['change', 'cancel']) input.addEventListener(ending, () => input.remove());
  // Safari drops the choice if the input isn't on the page.
  document.body.append(input);
  input.click();
}
