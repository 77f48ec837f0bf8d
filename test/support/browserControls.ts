export function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}
