import { useState } from 'react';

import { NO_MARKS, type MarkKey, type Marks, type MarksEvaluation } from '@/video/marks';

interface MarksEditor {
  marks: Marks;
  evaluation: MarksEvaluation;
  setMark(markKey: MarkKey, frameIndex: number): void;
  recordSubmission(): void;
}

/** Holds the two marks of one attempt. A new `savedCount` clears them. */
export function useMarks(
  savedCount: number,
  evaluateMarks: (marks: Marks) => MarksEvaluation,
): MarksEditor {
  const [attempt, setAttempt] = useState({ savedCount, marks: NO_MARKS, isSubmitted: false });
  const marks = attempt.savedCount === savedCount ? attempt.marks : NO_MARKS;

  function setMark(markKey: MarkKey, frameIndex: number): void {
    const editedMarks = { ...marks, [markKey]: frameIndex };
    // A mark that does not fit the other submitted mark belongs to another attempt in the video.
    const isNewAttempt = attempt.isSubmitted && evaluateMarks(editedMarks).status === 'invalid';
    setAttempt({
      savedCount,
      marks: isNewAttempt ? { ...NO_MARKS, [markKey]: frameIndex } : editedMarks,
      isSubmitted: false,
    });
  }

  return {
    marks,
    evaluation: evaluateMarks(marks),
    setMark,
    recordSubmission: () => setAttempt({ savedCount, marks, isSubmitted: true }),
  };
}
