/** A `bodySerializer` for multipart routes. Undefined fields are left out. */
export function serializeMultipart(fields: Record<string, Blob | string | undefined>): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, value);
  }
  return form;
}
