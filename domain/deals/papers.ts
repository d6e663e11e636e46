import * as z from "zod";

import { calendarDateSchema } from "../common";
import { dealShortTextSchema, type DealFile } from "./fields";

export const PAPER_KINDS = [
  "exportPermit",
  "importPermit",
  "citesCertificate",
  "healthCertificate",
  "proofOfOrigin",
  "other",
] as const;

/** The official checklist of CITES species. */
export const CITES_CHECKLIST_URL = "https://checklist.cites.org/";

export const paperFieldsSchema = z
  .object({
    kind: z.enum(PAPER_KINDS),
    /** The name of a paper of the kind `other`. */
    title: dealShortTextSchema,
    provider: z.enum(["seller", "buyer"]),
    number: dealShortTextSchema,
    expiresOn: calendarDateSchema.optional(),
  })
  .refine(({ kind, title }) => kind !== "other" || title, { path: ["title"], error: "required" });

export type PaperFields = z.infer<typeof paperFieldsSchema>;

export interface Paper extends PaperFields {
  id: string;
  /** Starts at 1. A command names the revision that the user saw, so that no edit overwrites another. */
  revision: number;
  file?: DealFile;
}

export type PaperStatus = "open" | "provided" | "expired";

/** A paper is provided once it has a number or a file, and is valid through the day of `expiresOn`. */
export function getPaperStatus(paper: Paper, calendarDate: string): PaperStatus {
  if (paper.expiresOn && paper.expiresOn < calendarDate) return "expired";
  return paper.number || paper.file ? "provided" : "open";
}

/** Returns the open and expired papers, about which the seller is asked before shipping. */
export function getOutstandingPapers(papers: Paper[], calendarDate: string): Paper[] {
  return papers.filter((paper) => getPaperStatus(paper, calendarDate) !== "provided");
}
