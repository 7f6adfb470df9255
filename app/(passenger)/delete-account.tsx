import { useState } from 'react';
import { DeletionConfirmStep } from '@/components/profile/DeletionConfirmStep';
import { DeletionReviewStep } from '@/components/profile/DeletionReviewStep';

export default function DeleteAccountRoute() {
  const [step, setStep] = useState<'review' | 'confirm'>('review');
  if (step === 'review') return <DeletionReviewStep onContinue={() => setStep('confirm')} />;
  return <DeletionConfirmStep onBack={() => setStep('review')} />;
}
