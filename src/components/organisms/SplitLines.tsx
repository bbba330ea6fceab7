import {useState, type ReactElement, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';

import type {Account, Direction, PersonSummary} from '../../api/generated';
import {formatCentavosForInput} from '../../utils/money';
import {
  getUnassignedCentavos,
  MAX_SPLIT_LINE_COUNT,
  type SplitLine,
} from '../../utils/payment';
import {Chip} from '../atoms/Chip';
import {Column} from '../atoms/Column';
import {ChipRow} from '../molecules/ChipRow';
import {OptionSheet} from './OptionSheet';
import {
  PersonPickerSheet,
  type PersonPickerSheetProps,
} from './PersonPickerSheet';
import {SplitLineRow} from './SplitLineRow';
import {SplitStatus} from './SplitStatus';
import {toAccountOption} from './toAccountOption';

/** What a form supplies to offer lines that a person covers. */
export interface CoverOptions extends Pick<
  PersonPickerSheetProps,
  'people' | 'onAddPerson'
> {
  /** Labels the button that adds such a line. */
  label: string;
  canWaive: (person: PersonSummary) => boolean;
}

export interface SplitLinesProps {
  lines: SplitLine[];
  onChange: (lines: SplitLine[]) => void;
  accounts: Account[];
  /** Zero while the amount field holds no valid amount. */
  amountCentavos: number;
  direction: Direction;
  cover?: CoverOptions;
  isSaveBlocked: boolean;
  firstInputRef: Ref<TextInput>;
}

/** An `index` past the last line adds one. */
interface Picker {
  kind: 'account' | 'person';
  index: number;
}

export function SplitLines({
  lines,
  onChange,
  accounts,
  amountCentavos,
  direction,
  cover,
  isSaveBlocked,
  firstInputRef,
}: SplitLinesProps): ReactElement {
  const {t} = useTranslation('posting');
  const [picker, setPicker] = useState<Picker | null>(null);
  const pickedIndex = picker?.index ?? lines.length;
  const pickedLine: SplitLine | undefined = lines[pickedIndex];

  function setLine(index: number, line: SplitLine): void {
    onChange([...lines.slice(0, index), line, ...lines.slice(index + 1)]);
  }

  function setPickedSource(source: Omit<SplitLine, 'amount'>): void {
    const unassignedCentavos = getUnassignedCentavos(lines, amountCentavos);
    const remainder =
      unassignedCentavos > 0 ? formatCentavosForInput(unassignedCentavos) : '';
    setPicker(null);
    setLine(pickedIndex, {...source, amount: pickedLine?.amount ?? remainder});
  }

  return (
    <Column gap="sm">
      {lines.map((line, index) => (
        <SplitLineRow
          key={index}
          line={line}
          account={accounts.find(({id}) => id === line.accountId)}
          direction={direction}
          canWaive={Boolean(line.coveredBy && cover?.canWaive(line.coveredBy))}
          inputRef={index === 0 ? firstInputRef : undefined}
          onChange={changedLine => setLine(index, changedLine)}
          onPickSource={() =>
            setPicker({kind: line.coveredBy ? 'person' : 'account', index})
          }
          onRemove={() => onChange(lines.filter(other => other !== line))}
        />
      ))}
      <SplitStatus
        lines={lines}
        amountCentavos={amountCentavos}
        isSaveBlocked={isSaveBlocked}
      />
      {lines.length < MAX_SPLIT_LINE_COUNT ? (
        <ChipRow wrap>
          <Chip
            icon="plus"
            label={t('split.account')}
            accessibilityLabel={t('split.addAccount')}
            onPress={() => setPicker({kind: 'account', index: lines.length})}
          />
          {cover ? (
            <Chip
              icon="account-plus-outline"
              label={cover.label}
              onPress={() => setPicker({kind: 'person', index: lines.length})}
            />
          ) : null}
        </ChipRow>
      ) : null}
      <OptionSheet
        visible={picker?.kind === 'account'}
        title={t('split.chooseAccount')}
        options={accounts.map(toAccountOption)}
        value={pickedLine?.accountId}
        onSelect={accountId => setPickedSource({accountId})}
        onClose={() => setPicker(null)}
      />
      {cover ? (
        <PersonPickerSheet
          visible={picker?.kind === 'person'}
          title={cover.label}
          people={cover.people}
          selectedId={pickedLine?.coveredBy?.id}
          onSelect={({id, name, photoUrl}) =>
            setPickedSource({coveredBy: {id, name, photoUrl}})
          }
          onAddPerson={cover.onAddPerson}
          onClose={() => setPicker(null)}
        />
      ) : null}
    </Column>
  );
}
