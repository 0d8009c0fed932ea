import { Page } from '../../components';
import { GreetingBar } from '../../components/home/GreetingBar';
import { useMe } from '../../hooks';
import { homeSectionsFor } from '../../navigation/registry';

export function HomeScreen() {
  return (
    <Page header={<GreetingBar />}>
      {homeSectionsFor(useMe()).map(({ order, component: Section }, index) => (
        <Section key={`${order} ${index}`} />
      ))}
    </Page>
  );
}
