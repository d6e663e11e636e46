export async function openBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** The browser shows the file in a new tab, or downloads it when it has no viewer for the type. */
export async function openFileExternally(uri: string): Promise<void> {
  window.open(uri, "_blank");
}

export async function saveTextFile(fileName: string, text: string, mime: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: mime }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A browser keeps no copy of a picked or exported file. */
export async function removeTemporaryFiles(): Promise<void> {}
