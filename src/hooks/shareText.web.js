export async function shareText(title, text) {
  if (navigator.share) {
    const unlessCancelled = (error) => (error.name === 'AbortError' ? null : Promise.reject(error));
    return navigator.share({ title, text }).catch(unlessCancelled);
  }
  await navigator.clipboard.writeText(text);
  return 'Copied to the clipboard';
}
