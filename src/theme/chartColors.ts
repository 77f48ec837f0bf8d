import { darkColors } from './colors';

/** Gold in both themes. A record marker gets its contrast from a `personalRecord` outline. */
export const RECORD_FILL_COLOR = darkColors.personalRecord;
