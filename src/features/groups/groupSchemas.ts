import Big from 'big.js';
import * as z from 'zod/mini';
import { buildRequiredTextSchema, homeAmountSchema } from '../../components';
import { i18n } from '../../i18n';
import type { Person } from '../send';
import { formatAbsoluteAUD } from './balances';

const t = i18n.getFixedT(null, 'groups');

export interface NewMember {
  key: string;
  /** Null for a guest who has only a name. */
  person: Person | null;
  typedName: string;
}

export const groupNameSchema = buildRequiredTextSchema(
  t('create.nameRequired')
);

export const memberNameSchema = buildRequiredTextSchema(
  t('members.nameRequired')
);

const newMembersSchema = z.array(z.custom<NewMember>()).check(
  z.minLength(1, t('newMembers.required')),
  z.refine(
    (members) =>
      members.every(({ person, typedName }) => person || typedName.trim()),
    t('newMembers.guestNameRequired')
  )
);

export const createGroupSchema = z.object({
  name: groupNameSchema,
  members: newMembersSchema,
});

export const addMembersSchema = z.object({ members: newMembersSchema });

export const recordPaymentSchema = z.object({
  fromMemberId: z.string(),
  toMemberId: z.string(),
  amountAUD: homeAmountSchema,
});

export function buildPartialAmountSchema(maxAmountAUD: string) {
  return homeAmountSchema.check(
    z.refine(
      (amount) => Big(amount).lte(maxAmountAUD),
      t('payments.amountTooLarge', { amount: formatAbsoluteAUD(maxAmountAUD) })
    )
  );
}
