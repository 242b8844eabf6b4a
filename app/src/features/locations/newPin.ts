import type {Point} from '@audit/core';
import {atom} from 'jotai';

/** A location that was just added or moved. The map shows it at its next visit, whatever it had on screen. */
export const newPinAtom = atom<Point | null>(null);
