// Finds a control by its exact name, or by a pattern.
export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
