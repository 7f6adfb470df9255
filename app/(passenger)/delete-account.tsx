import { useState } from 'react';
import { deferScreen } from '@/components/app/defer-screen';

const DeletionConfirmStep = deferScreen('DeletionConfirmStep');
const DeletionReviewStep = deferScreen('DeletionReviewStep');

export default function DeleteAccountRoute() {
  const [step, setStep] = useState<'review' | 'confirm'>('review');
  if (step === 'review') return <DeletionReviewStep onContinue={() => setStep('confirm')} />;
  return <DeletionConfirmStep onBack={() => setStep('review')} />;
}
