import { AppError } from "../../common";
import type { Deal } from "../deal";
import type { Paper } from "../papers";
import type { StepBuilders } from "./step";

function getPaper(deal: Deal, paperId: string): Paper {
  return deal.papers.find(({ id }) => id === paperId)!;
}

export const PAPER_STEPS = {
  addPaper(deal, command, { files }) {
    const paper: Paper = { ...command.paper, id: command.clientId, revision: 1, file: files.at(0) };
    return {
      changes: { papers: [...deal.papers, paper] },
      event: { type: "paperAdded", payload: { paper } },
    };
  },

  /** A file that a newer one supersedes stays in the store and in the event that attached it. */
  updatePaper(deal, command, { files }) {
    const { id, revision, file } = getPaper(deal, command.paperId);
    const paper: Paper = { ...command.paper, id, revision: revision + 1, file: files.at(0) ?? file };
    return {
      changes: { papers: deal.papers.map((existing) => (existing.id === id ? paper : existing)) },
      event: { type: "paperUpdated", payload: { paper } },
    };
  },

  removePaper(deal, { paperId }) {
    const paper = getPaper(deal, paperId);
    if (paper.file) throw new AppError("paperHasFile", `paperId=${paperId} has a file and cannot be removed`);
    return {
      changes: { papers: deal.papers.filter(({ id }) => id !== paperId) },
      event: { type: "paperRemoved", payload: { paper } },
    };
  },
} satisfies Partial<StepBuilders>;
