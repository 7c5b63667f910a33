import { useTranslation } from 'react-i18next';
import { RowGroup, Section } from '../../../components';
import type { TripDetail } from '../types';
import { CategoryBar } from './CategoryBar';
import { CategoryRow } from './CategoryRow';

interface CategoryBreakdownProps {
  categories: TripDetail['categories'];
}

export function CategoryBreakdown({ categories }: CategoryBreakdownProps) {
  const { t } = useTranslation('trips');
  return (
    <Section title={t('categories.title')}>
      <RowGroup>
        <CategoryBar categories={categories} />
        {categories.map((spending) => (
          <CategoryRow key={spending.category} spending={spending} />
        ))}
      </RowGroup>
    </Section>
  );
}
