// The choice to take part in a challenge without being on its leaderboards.
import { EyeOff } from '../../../components/icons';
import SwitchRow from '../../../components/SwitchRow';

export default function PrivacySwitch(props) {
  return (
    <SwitchRow
      icon={EyeOff}
      title="Take part privately"
      hint={
        props.value
          ? "You are on no leaderboard, and in no team's average."
          : "Turn on to stay off the leaderboards and out of your team's average."
      }
      {...props}
    />
  );
}
