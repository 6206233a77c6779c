import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import type { StackProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { ensureSaved } from '../../store/thunks';
import { ResultRow } from './ResultRow';
import { Totals } from './Totals';
import { useLogDates } from './useLogDates';

export function SummaryScreen({ navigation, route }: StackProps<'Summary'>) {
  const { logId, fromHistory } = route.params;
  const log = useAppSelector((state) => state.logs.find(({ id }) => id === logId));
  const { day, month, time } = useLogDates();
  if (!log) {
    return null;
  }

  const frame = fromHistory
    ? {
        subtitle: `${log.sessionName}\n${day(log)} ${month(log)} · ${time(log)}`,
        onBack: navigation.goBack,
        footer: <Button label="Done" onPress={navigation.goBack} />,
      }
    : { subtitle: log.sessionName, footer: <SaveAndLeave navigation={navigation} /> };
  return (
    <Screen title="Summary" {...frame}>
      <Totals log={log} />
      <Section title="Time held and alignment score">
        {log.results.map((result, index) => (
          <ResultRow key={index} result={result} />
        ))}
      </Section>
    </Screen>
  );
}

function SaveAndLeave({ navigation }: Pick<StackProps<'Summary'>, 'navigation'>) {
  const dispatch = useAppDispatch();
  const saveFailed = useAppSelector((state) => state.notices.saveFailed);
  const [triedToLeave, setTriedToLeave] = useState(false);
  const leave = () => navigation.popTo('Tabs', { screen: 'Practice' });
  const saveAndLeave = async () => {
    setTriedToLeave(true);
    if ((await dispatch(ensureSaved)) && navigation.isFocused()) {
      leave();
    }
  };
  return (
    <>
      <Button label="Done" onPress={saveAndLeave} />
      {triedToLeave && saveFailed && (
        <Button kind="quiet" label="Save later" onPress={leave} />
      )}
    </>
  );
}
