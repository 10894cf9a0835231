import { Alert } from 'react-native';
import { i18n } from '@/i18n';

export interface Question {
  title: string;
  message: string;
  /** The word on the button that goes ahead. */
  action: string;
}

/** Asks before something that cannot be undone. The system's alert shows above sheets too. */
export function confirm({ title, message, action }: Question): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: i18n.t('common.cancel'), style: 'cancel', onPress: () => resolve(false) },
        { text: action, style: 'destructive', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

/** Only the browser needs a place to draw the question. */
export const ConfirmHost = () => null;
