import { useState } from 'react';

import { NO_MARKS, type MarkKey, type Marks } from '@/video/marks';

interface MarksEditor {
  marks: Marks;
  /** True for marks, or a recording that exists only in the app, that were not submitted yet. */
  hasUnsubmittedWork: boolean;
  setMark(markKey: MarkKey, frameIndex: number): void;
  recordSubmission(): void;
}

/** Holds the two marks of one attempt. A new `attemptIndex` clears them. */
export function useMarks(attemptIndex: number, isRecordedInApp: boolean): MarksEditor {
  const [attempt, setAttempt] = useState({ attemptIndex, marks: NO_MARKS });
  const [hasUnsubmittedWork, setHasUnsubmittedWork] = useState(isRecordedInApp);
  const marks = attempt.attemptIndex === attemptIndex ? attempt.marks : NO_MARKS;

  function setMark(markKey: MarkKey, frameIndex: number): void {
    setAttempt({ attemptIndex, marks: { ...marks, [markKey]: frameIndex } });
    setHasUnsubmittedWork(true);
  }

  return {
    marks,
    hasUnsubmittedWork,
    setMark,
    recordSubmission: () => setHasUnsubmittedWork(false),
  };
}
