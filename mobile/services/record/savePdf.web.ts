/**
 * Opens the browser's print dialog, which can save a PDF. On the web expo-print ignores `html` and prints
 * the app's own page, so the document is printed from a frame in which scripts cannot run.
 */
export async function savePdf(fileName: string, html: string): Promise<void> {
  const frame = document.createElement("iframe");
  frame.title = fileName;
  frame.sandbox.add("allow-same-origin", "allow-modals");
  frame.inert = true;
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0";
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener("load", resolve, { once: true });
    document.body.append(frame);
  });

  // The browser names the PDF after the top document, not the frame.
  const appTitle = document.title;
  document.title = fileName;
  const frameWindow = frame.contentWindow!;
  frameWindow.addEventListener("afterprint", () => {
    document.title = appTitle;
    setTimeout(() => frame.remove());
  });
  frameWindow.print();
}
