/** Opens the browser's share sheet, or saves a text file where it has none. */
export async function shareText(title: string, text: string): Promise<void> {
  if (navigator.share) {
    return navigator.share({ title, text }).catch((error: DOMException) => {
      if (error.name !== 'AbortError') throw error;
    });
  }
  const link = document.createElement('a');
  link.href = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`;
  link.download = `${title.replace(/[^\p{L}\p{N}]+/gu, '-')}.txt`;
  link.click();
}
