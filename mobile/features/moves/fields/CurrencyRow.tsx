import { getCurrencyName, getDefaultCurrencyCode, searchCurrencyCodes } from '@boxturtle/domain';
import { useState, type ReactElement } from 'react';
import { ListRow, RadioRow, RowGroup, SearchField, Sheet, Text } from '../../../shared/ui';
import { useServices } from '../../common/useServices';

interface CurrencyFieldProps {
  value: string;
  onChange: (code: string) => void;
}

/** Limits the rows that one keystroke renders. */
const MAX_RESULT_COUNT = 25;

function CurrencyList({ value, onChange }: CurrencyFieldProps): ReactElement {
  const { device } = useServices();
  const [query, setQuery] = useState('');
  const preferredCodes = [value, getDefaultCurrencyCode(device.getLocale().currencyCode)];
  const codes = searchCurrencyCodes(query, preferredCodes).slice(0, MAX_RESULT_COUNT);
  return (
    <>
      <SearchField
        label="Search currencies"
        placeholder="Currency, code or country"
        value={query}
        onChangeText={setQuery}
      />
      {codes.length > 0 && (
        <RowGroup>
          {codes.map((code) => (
            <RadioRow
              key={code}
              title={getCurrencyName(code)}
              value={code}
              isSelected={code === value}
              onPress={() => onChange(code)}
            />
          ))}
        </RowGroup>
      )}
      <Text variant="detail" color="onSurfaceVariant" align="center">
        {codes.length > 0
          ? 'Don’t see yours? Search for its name or country.'
          : 'No currency matches that. Try the country’s name.'}
      </Text>
    </>
  );
}

interface CurrencyRowProps extends CurrencyFieldProps {
  /** Shown above the search field. */
  note?: string;
  disabled?: boolean;
}

/** A form row that shows the currency code and opens a searchable list. */
export function CurrencyRow({ value, onChange, note, disabled }: CurrencyRowProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectCurrency = (code: string): void => {
    setIsSheetOpen(false);
    onChange(code);
  };
  return (
    <>
      <ListRow
        icon="dollar-sign"
        tint="teal"
        title="Currency"
        value={value}
        disabled={disabled}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        title="Currency"
        isFullHeight
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        {note !== undefined && <Text color="onSurfaceVariant">{note}</Text>}
        <CurrencyList value={value} onChange={selectCurrency} />
      </Sheet>
    </>
  );
}
