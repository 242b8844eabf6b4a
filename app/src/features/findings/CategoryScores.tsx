import type {Category} from '@audit/core';
import type {ReactElement} from 'react';
import {Section} from '@/components/Section';
import type {Findings} from '@/report/facts/findings';
import {CategoryBars} from './CategoryBars';
import {Fact} from './Fact';
import {useWording} from './useWording';

/** A bar for each category, dated where they come from several audits, and those never checked. */
export function CategoryScores({findings}: {findings: Findings}): ReactElement {
  const {t, format, localize} = useWording();
  const {categories, mixed, judgement} = findings;
  const dateOf = (category: Category): string =>
    t('checkedOn', {date: format.date(findings.sectionOf({category}).audit.submittedAt)});
  return (
    <Section banded title={t('categories')} hint={mixed ? t('place.mixed') : undefined}>
      <CategoryBars
        categories={categories.map(({category}) => category)}
        scores={Object.fromEntries(categories.map(({category, score}) => [category.key, score]))}
        noteOn={mixed ? dateOf : undefined}
      />
      <Fact
        label={t('notChecked')}
        text={judgement.leftOut.map(({title}) => localize(title)).join(', ')}
      />
    </Section>
  );
}
