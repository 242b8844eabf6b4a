/** Both databases get the same columns: times in milliseconds, flags as 0 or 1, and JSON as text. */
export type Time = number;
export type Flag = 0 | 1;
export type Json = string;
