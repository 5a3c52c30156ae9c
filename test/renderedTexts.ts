import { screen } from '@testing-library/react-native';
import { Text } from '../src/ui/Text';

/** Returns the content of each `Text` that `interact` rendered. A re-rendered element has a new props object. */
export async function collectRenderedTexts(interact: () => Promise<void>): Promise<unknown[]> {
  const getTextProps = () => screen.UNSAFE_getAllByType(Text).map((element) => element.props);
  const previousProps = new Set(getTextProps());
  await interact();
  return getTextProps()
    .filter((props) => !previousProps.has(props))
    .map((props) => props.children);
}
