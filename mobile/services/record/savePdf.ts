import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { PDF_PAGE } from "@/constants/pdfPage";

import { openFileExternally } from "../files";

/** Renders `html` to a PDF and opens the share sheet. */
export async function savePdf(fileName: string, html: string): Promise<void> {
  const { width, height, margin } = PDF_PAGE;
  // Only iOS reads `margins`. Android takes them from the document's @page rule.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const { uri } = await printToFileAsync({ html, width, height, margins });

  // expo-print names the file with a UUID, which the recipient would see.
  const namedFile = new File(Paths.cache, fileName);
  if (namedFile.exists) namedFile.delete();
  new File(uri).move(namedFile);
  await openFileExternally(namedFile.uri, "application/pdf");
}
