import type { Payment } from '@intercity/core/contract/sales/payments';
import { compact } from '@intercity/core/rules/text';
import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/format';
import { useLanguage, useT } from '@/lib/i18n/language';
import { printHtml } from '@/lib/print';
import { useUser } from '@/lib/session/user';
import { createStored } from '@/lib/stored';
import { invoiceHtml } from './invoice';
import { receiptBlocks, receiptNumber } from './receipt';

const useBilling = createStored('billing', z.object({ company: z.string(), taxNumber: z.string() }), {
  company: '',
  taxNumber: '',
});

/** Made on the phone from the stored receipt, so it needs no network. */
export function InvoiceRow({ payment, number }: { payment: Payment; number: number }): ReactNode {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const user = useUser();
  const { company, taxNumber } = useBilling();
  const [isOpen, setOpen] = useState(false);
  const title = t('checkout.invoice.numbered', { number: receiptNumber(number) });

  const print = (): void => {
    const buyer = [
      { label: t('checkout.invoice.buyer'), value: user.name },
      { label: t('checkout.invoice.company'), value: company.trim() },
      { label: t('checkout.invoice.taxNumber'), value: compact(taxNumber).toUpperCase() },
    ].filter(({ value }) => value !== '');
    const blocks = [{ heading: [], entries: buyer }, ...receiptBlocks(payment, t, format)];
    printHtml(invoiceHtml(`${t('common.appName')} · ${title}`, blocks, language));
  };
  return (
    <>
      <Row
        icon={FileText}
        title={t('checkout.invoice.title')}
        subtitle={t('checkout.invoice.hint')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={title}
        onClose={() => setOpen(false)}
        footer={<Button icon={Printer} label={t('checkout.invoice.print')} onPress={print} />}
      >
        <Text color="mutedOnTint">{t('checkout.invoice.optional')}</Text>
        <Field
          label={t('checkout.invoice.company')}
          maxLength={120}
          value={company}
          onChangeText={(typed) => useBilling.setState({ company: typed })}
        />
        <Field
          ltr
          label={t('checkout.invoice.taxNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={30}
          value={taxNumber}
          onChangeText={(typed) => useBilling.setState({ taxNumber: typed })}
        />
      </Sheet>
    </>
  );
}
