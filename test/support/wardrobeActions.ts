import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, press, typeText } from './actions';

const ITEM_ROW_LABEL = / · (Not worn yet|[^·]* per wear) · [^·]* wears?( · Gift\/free)?$/;

function listRows() {
  return screen.queryAllByLabelText(ITEM_ROW_LABEL);
}

/** Returns the names in the Wardrobe list, from top to bottom. */
export function listRowNames() {
  return listRows().map(row => row.props.accessibilityLabel.split(' · ')[0]);
}

export function getRow(name) {
  const row = listRows().find(candidate =>
    candidate.props.accessibilityLabel.startsWith(`${name} · `),
  );
  if (!row) {
    throw new Error(`No row is named "${name}"; the rows are: ${listRowNames().join(', ')}.`);
  }
  return row;
}

export function getRowLabel(name) {
  return getRow(name).props.accessibilityLabel;
}

export async function openItem(name) {
  await press(getRowLabel(name));
}

export async function addWear(name) {
  const isWornToday = screen.queryByLabelText(`+1 wear: ${name}, worn today`) !== null;
  await press(isWornToday ? `+1 wear: ${name}, worn today` : `+1 wear: ${name}`);
}

export async function sortBy(label) {
  await press(/Sort by$/);
  await press(label);
}

/** Opens Item Form from the tab bar and types the two required fields. */
export async function fillNewItem(name, price) {
  fireEvent.press(screen.getAllByLabelText('Add item').at(-1));
  await advanceTime();
  await typeText('Price', price);
  await typeText('Name', name);
}

export async function countRows({ database }, tableName) {
  const [{ rowCount }] = await database.db.execute(`SELECT count(*) AS rowCount FROM ${tableName}`);
  return rowCount;
}
