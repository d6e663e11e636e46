/** An A4 page, in points. */
export const PDF_PAGE = { width: 595, height: 842, margin: 44 };
