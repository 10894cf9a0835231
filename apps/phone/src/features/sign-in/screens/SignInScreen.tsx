import type { CodeReply } from '@caravan/schema';
import { useState } from 'react';
import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';

export function SignInScreen() {
  const [email, setEmail] = useState('');
  const [delivery, setDelivery] = useState<CodeReply['delivery']>();
  if (delivery)
    return (
      <CodeStep email={email} delivery={delivery} onChangeEmail={() => setDelivery(undefined)} />
    );
  return (
    <EmailStep
      email={email}
      onSent={(address, reply) => {
        setEmail(address);
        setDelivery(reply.delivery);
      }}
    />
  );
}
