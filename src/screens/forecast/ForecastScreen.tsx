import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ForecastCard } from '../../components/forecast/ForecastCard';
import { WearRateQuestion, WearRateStepper } from '../../components/forecast/WearRateCard';
import { CategorySheet } from '../../components/items/CategorySheet';
import { ItemLink } from '../../components/items/ItemLine';
import { Button } from '../../components/ui/Button';
import { CardSegment, ListCard } from '../../components/ui/Card';
import { InlineError } from '../../components/ui/InlineError';
import { NoteRow } from '../../components/ui/ListRow';
import { FallbackScreen } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { ScreenList } from '../../components/ui/ScreenList';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { SelectField } from '../../components/ui/SelectField';
import { Column, Row } from '../../components/ui/Stack';
import { TextField } from '../../components/ui/TextField';
import { TitleBar } from '../../components/ui/TitleBar';
import { useForecast } from '../../hooks/forecast/useForecast';
import { useItems } from '../../hooks/items/useItems';
import { useFormatters } from '../../hooks/settings/useFormatters';
import { useIsCompact } from '../../hooks/shared/useIsCompact';
import type { ItemsById } from '../../modules/items/item';

function Forecast({ header, itemsById }: { header: ReactNode; itemsById: ItemsById }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { currencySymbol, formatPriceInput } = useFormatters();
  const forecast = useForecast(itemsById);
  const [isChoosingCategory, setIsChoosingCategory] = useState(false);
  const { category, priceMinor, typicalRate, wearsPerYear, setWearsPerYear, ownedItems } = forecast;
  const categoryLabel = t(`items.categories.${category}`);
  const Line = isCompact ? Column : Row;

  const listHeader = (
    <>
      <Line gap="sm">
        <Column isFlexible={!isCompact}>
          <TextField
            label={t('items.fields.price')}
            prefix={currencySymbol}
            placeholder={formatPriceInput(0)}
            value={forecast.priceText}
            onChangeText={forecast.setPriceText}
            inputMode="decimal"
            returnKeyType="done"
            autoFocus
          />
        </Column>
        <Column isFlexible={!isCompact}>
          <SelectField
            label={t('items.fields.category')}
            value={categoryLabel}
            onPress={() => setIsChoosingCategory(true)}
          />
        </Column>
      </Line>
      <InlineError message={forecast.priceMessage} />
      {typicalRate === null && (
        <WearRateQuestion
          categoryLabel={categoryLabel}
          wearsPerYear={wearsPerYear}
          onChange={setWearsPerYear}
        />
      )}
      {wearsPerYear !== null && (
        <>
          <ForecastCard
            priceMinor={priceMinor}
            wearsPerYear={wearsPerYear}
            explanation={t(
              wearsPerYear === typicalRate ? 'forecast.ownRate' : 'forecast.chosenRate',
              { count: wearsPerYear, category: categoryLabel },
            )}
          />
          <WearRateStepper wearsPerYear={wearsPerYear} onChange={setWearsPerYear} />
        </>
      )}
      {ownedItems.length > 0 && (
        <SectionTitle
          title={
            category === 'other'
              ? t('forecast.ownedOtherItems')
              : t('forecast.ownedItems', { category: categoryLabel })
          }
        />
      )}
    </>
  );

  function openItemForm() {
    // The next screen avoids only a keyboard that opens after it has mounted.
    Keyboard.dismiss();
    navigation.navigate('ItemForm', { draft: { category, priceMinor: priceMinor ?? undefined } });
  }

  return (
    <Screen
      header={header}
      footer={<Button variant="secondary" label={t('forecast.bought')} onPress={openItemForm} />}
    >
      <ScreenList
        header={listHeader}
        data={ownedItems}
        initialNumToRender={5}
        renderItem={({ item, index }) => (
          <CardSegment index={index} count={ownedItems.length}>
            <ItemLink item={item} />
          </CardSegment>
        )}
        ListEmptyComponent={
          <ListCard>
            <NoteRow
              icon="sparkles-outline"
              text={t('forecast.noOwnedItems', { category: categoryLabel })}
            />
          </ListCard>
        }
      />
      {isChoosingCategory && (
        <CategorySheet
          selectedValue={category}
          onSelect={forecast.selectCategory}
          onClose={() => setIsChoosingCategory(false)}
        />
      )}
    </Screen>
  );
}

export function ForecastScreen() {
  const { t } = useTranslation();
  const query = useItems();
  const header = <TitleBar title={t('forecast.title')} subtitle={t('forecast.tagline')} />;
  return query.isSuccess ? (
    <Forecast header={header} itemsById={query.data} />
  ) : (
    <FallbackScreen header={header} query={query} />
  );
}
