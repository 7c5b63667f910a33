import { View } from 'react-native';
import { Section } from '../../../components';
import type { Offer } from '../types';
import { OfferRow } from './OfferRow';

interface OfferSectionProps {
  title: string;
  offers: Offer[];
  today: string;
}

/** Renders nothing if `offers` is empty. */
export function OfferSection({ title, offers, today }: OfferSectionProps) {
  if (offers.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <View>
        {offers.map((offer) => (
          <OfferRow key={offer.id} offer={offer} today={today} />
        ))}
      </View>
    </Section>
  );
}
