// A screen whose code is fetched when it is opened.
import Loading from '../components/Loading';
import Screen from '../components/Screen';
import ScreenProblem from './ScreenProblem';
import useOnDemand from './useOnDemand';

export default function OnDemandScreen({ load, variant, ...props }) {
  const { Component, failed, retry } = useOnDemand(load);
  if (Component) return <Component {...props} />;
  if (failed) {
    return (
      <ScreenProblem
        message="Check your connection and try again. If that doesn't help, reload the page."
        onRetry={retry}
      />
    );
  }
  return (
    <Screen variant={variant}>
      <Loading />
    </Screen>
  );
}
