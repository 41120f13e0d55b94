export function getMenuUrl(publicUrl: string, menuSlug: string): string {
  return `${publicUrl}/m/${menuSlug}`;
}
