export function pressByRole(page, role, name) {
  return page.getByRole(role, { name, exact: true }).first().click();
}

export function pressButton(page, name) {
  return pressByRole(page, 'button', name);
}

export function openTab(page, name) {
  return pressByRole(page, 'tab', name);
}

export function enterText(page, label, text) {
  return page
    .getByLabel(label, { exact: true })
    .and(page.locator('input, textarea'))
    .last()
    .fill(text);
}
