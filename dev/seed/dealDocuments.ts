function drawText(text: string, x: number, y: number, fontSize: number, gray: number): string {
  return `BT ${gray} g /F1 ${fontSize} Tf ${x} ${y} Td (${text.replace(/[\\()]/g, "\\$&")}) Tj ET`;
}

/** Returns a one-page PDF with a title band and a table, as a sample receipt or permit. Text must be ASCII. */
export function drawSampleDocument(title: string, rows: Record<string, string>): Uint8Array {
  const content = [
    "0.16 0.25 0.38 rg 0 240 420 58 re f",
    drawText(title, 28, 262, 18, 1),
    ...Object.entries(rows).flatMap(([label, value], index) => [
      drawText(label, 28, 200 - index * 30, 11, 0.4),
      drawText(value, 150, 200 - index * 30, 13, 0),
    ]),
    drawText("Sample data. This is not a real document.", 28, 24, 9, 0.4),
  ].join("\n");
  const objects = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
    "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 420 298] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>",
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
  ];

  let body = "%PDF-1.4\n";
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, "0")} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer, "latin1");
}
