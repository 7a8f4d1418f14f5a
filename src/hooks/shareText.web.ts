/** Opens the browser's share sheet, or saves a text file where it has none. Resolves false if it was dismissed. */
export async function shareText(title: string, text: string): Promise<boolean> {
  try {
    await navigator.share({ title, text });
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return false;
    const link = document.createElement('a');
    link.href = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`;
    link.download = `${title.replace(/[^\p{L}\p{N}]+/gu, '-')}.txt`;
    link.click();
  }
  return true;
}
