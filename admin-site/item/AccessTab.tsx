import {
  Card,
  Group,
  Input,
  NumberInput,
  SegmentedControl,
  Select,
  SimpleGrid,
  Stack,
  Switch,
  Text,
  Title,
} from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { EditableItem } from '@/domain/admin/item-endpoints';
import {
  type ContentFormat,
  DEFAULT_MIN_TIERS,
  isPlanAtLeast,
  type Plan,
  PLAN_NAMES,
  PLANS,
} from '@/domain/billing/plans';
import type { TitleOrCourse } from '@/domain/catalog/catalog';

import { accessSchema, createAccessUpdate, listTieredFormats, readAccess } from './access-form';
import { useItemForm } from './use-item-form';
import { DraftForm } from '../ui/DraftForm';

const FIELD_LABELS = { minTier: 'the plans', sample: 'the sample', sale: 'the price' };
const TIER_LABELS = { ...PLAN_NAMES, none: 'Free' };
const FORMAT_LABELS: Record<ContentFormat, string> = {
  ebook: 'Ebook',
  audio: 'Audiobook',
  course: 'Lessons',
  worksheet: 'Worksheets',
};

const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });

function describeTier(minTier: Plan): string {
  if (minTier === 'none') return 'Free for anyone with an account.';
  const planNames = PLANS.filter((plan) => isPlanAtLeast(plan, minTier)).map((plan) => PLAN_NAMES[plan]);
  return `Comes with ${new Intl.ListFormat('en-GB').format(planNames)}.`;
}

function TierField({ format }: { format: ContentFormat }): ReactElement {
  const { field } = useController({ name: `minTier.${format}` });
  const options = PLANS.filter((plan) => isPlanAtLeast(DEFAULT_MIN_TIERS[format], plan)).map((plan) => ({
    value: plan,
    label: TIER_LABELS[plan],
  }));
  return (
    <Input.Wrapper label={FORMAT_LABELS[format]} labelElement="div" description={describeTier(field.value)}>
      <SegmentedControl
        aria-label={FORMAT_LABELS[format]}
        fullWidth
        mb="xs"
        data={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Input.Wrapper>
  );
}

function PriceFields(): ReactElement {
  const price = useController({ name: 'sale.price' });
  const currency = useController({ name: 'sale.currency' });
  const currencyCodes = new Set([...Intl.supportedValuesOf('currency'), currency.field.value]);
  return (
    <Group grow align="flex-start">
      <NumberInput
        {...price.field}
        label="Price"
        allowNegative={false}
        decimalScale={2}
        hideControls
        error={price.fieldState.error?.message}
      />
      <Select
        {...currency.field}
        label="Currency"
        searchable
        allowDeselect={false}
        data={[...currencyCodes].map((code) => ({ value: code, label: `${code} · ${currencyNames.of(code)}` }))}
      />
    </Group>
  );
}

function SampleField(): ReactElement {
  const { value, ...field } = useController({ name: 'sample' }).field;
  return <Switch {...field} size="md" label="Offer a free sample" checked={value} />;
}

function describeSample(item: TitleOrCourse): string {
  if (item.sample === null && item.isSampleEnabled && item.isListed) return 'This is too short to give a sample.';
  return `Anyone can try the first ${item.kind === 'course' ? 'lesson' : 'chapter'} and two key ideas, without an account.`;
}

function describeSavedAccess(item: TitleOrCourse): Record<string, string> {
  const tiers = listTieredFormats(item).map(
    (format) => `${FORMAT_LABELS[format]}: ${TIER_LABELS[item.minTier[format] ?? DEFAULT_MIN_TIERS[format]]}`,
  );
  return { minTier: tiers.join(', '), ...(item.kind === 'title' && { sale: `${item.price} ${item.currency}` }) };
}

function Section({ title, summary, children }: { title: string; summary: string; children: ReactNode }): ReactElement {
  return (
    <Card>
      <Title order={2}>{title}</Title>
      <Text c="dimmed" mb="md">
        {summary}
      </Text>
      <Stack>{children}</Stack>
    </Card>
  );
}

export function AccessTab(editableItem: EditableItem): ReactElement {
  const { item } = editableItem;
  const draft = useItemForm(editableItem, {
    tabId: 'access',
    schema: accessSchema,
    savedValues: readAccess(item),
    createUpdate: createAccessUpdate,
  });

  return (
    <DraftForm draft={draft} fieldLabels={FIELD_LABELS} savedTexts={describeSavedAccess(item)}>
      <SimpleGrid cols={2} spacing="lg">
        <Section title="Plans" summary="The lowest plan that includes each format.">
          {listTieredFormats(item).map((format) => (
            <TierField key={format} format={format} />
          ))}
        </Section>
        <Stack gap="lg">
          {item.kind === 'title' && (
            <Section title="One-off purchase" summary="A buyer keeps every format. Enter 0 to stop selling it.">
              <PriceFields />
            </Section>
          )}
          <Section title="Sample" summary={describeSample(item)}>
            <SampleField />
          </Section>
        </Stack>
      </SimpleGrid>
    </DraftForm>
  );
}
