// Steps that the admin console's tests share.
export const DESKTOP = { width: 1280, height: 800 };

export async function chooseFile(page, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: /^Choose (a|another) file$/ }).click(),
  ]);
  await chooser.setFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer });
}
