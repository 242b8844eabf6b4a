import type {Evidence} from '../facts/answers';
import type {Findings} from '../facts/findings';
import type {Wording} from '../facts/wording';
import {markup, type Markup} from '../html';
import type {Report} from '../Report';
import type {Sources} from './sources';

/** What the parts of a report that has findings are written from. */
export interface Writing {
  wording: Wording;
  findings: Findings;
  photos: Report['photos'];
  sources: Sources;
}

export function fact(label: string, text: string | undefined): Markup | false {
  return !!text && markup`<p><b>${label}:</b> <span class="typed">${text}</span></p>`;
}

export function recorded({t}: Wording, evidence: Evidence | null): Markup {
  return markup`${fact(t('measured'), evidence?.measured)}${fact(t('note'), evidence?.note)}`;
}

export function pictures({wording: {t}, photos}: Writing, ids: readonly string[]): Markup | false {
  const shown = ids.map((id, index) => {
    const photo = photos.get(id) ?? {missing: 'absent'};
    return 'jpeg' in photo
      ? markup`<img alt="${t('photo.name', {number: index + 1})}" src="data:image/jpeg;base64,${photo.jpeg}">`
      : markup`<span class="absent">${t(`report:photo.${photo.missing}`)}</span>`;
  });
  return ids.length > 0 && markup`<div class="photos">${shown}</div>`;
}
