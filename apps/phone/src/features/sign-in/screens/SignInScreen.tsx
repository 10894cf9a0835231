import type { CodeReply } from '@caravan/schema';
import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '@/store';
import { resumeSession } from '@/store/session';
import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';

export function SignInScreen() {
  const dispatch = useAppDispatch();
  const lapsedUser = useAppSelector((state) => state.session.lapsedUser);
  const [email, setEmail] = useState(lapsedUser?.email ?? '');
  const [delivery, setDelivery] = useState<CodeReply['delivery']>();
  if (delivery)
    return (
      <CodeStep email={email} delivery={delivery} onChangeEmail={() => setDelivery(undefined)} />
    );
  return (
    <EmailStep
      email={email}
      onCancel={lapsedUser && (() => void dispatch(resumeSession()))}
      onSent={(address, reply) => {
        setEmail(address);
        setDelivery(reply.delivery);
      }}
    />
  );
}
