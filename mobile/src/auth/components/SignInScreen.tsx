import { useState } from 'react';
import { useSession } from '../../api';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { NameStep } from './NameStep';

/** Address, code, and for a new user a name. */
export function SignInScreen() {
  const { session } = useSession();
  const [{ email, sent }, setStep] = useState({ email: '', sent: false });

  if (session) return <NameStep />;
  if (sent) return <CodeStep email={email} onBack={() => setStep({ email, sent: false })} />;
  return <EmailStep email={email} onSent={(address) => setStep({ email: address, sent: true })} />;
}
