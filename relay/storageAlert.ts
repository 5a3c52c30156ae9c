import { createTransport } from 'nodemailer';
import type { Pool } from 'pg';
import { runTransaction } from './database';

export interface MailConfig {
  smtpUrl: string;
  sender: string;
  recipient: string;
}

const ALERT_FRACTION = 0.8;
/** Lower than ALERT_FRACTION, so that usage which varies around that threshold causes one mail. */
const RESET_FRACTION = 0.6;
const SMTP_TIMEOUT_MS = 10_000;

async function sendAlertMail(mail: MailConfig, usedBytes: number, maxStorageBytes: number): Promise<void> {
  const transport = createTransport({
    url: mail.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({
    from: mail.sender,
    to: mail.recipient,
    subject: 'Share relay storage is nearly full',
    text: [
      `The share relay holds ${usedBytes} of ${maxStorageBytes} bytes.`,
      'At the limit it refuses new shares until others are downloaded or expire.',
      'MAX_STORAGE_BYTES sets the limit.',
    ].join('\n'),
  });
}

/** Mails the operator when storage has become nearly full, once for all instances. */
export async function updateStorageAlert(
  pool: Pool,
  maxStorageBytes: number,
  mail: MailConfig,
): Promise<void> {
  const { rows } = await pool.query<{ sum: string }>('SELECT sum(byte_count) FROM storage_usage');
  const usedBytes = Number(rows[0]?.sum);

  if (usedBytes < maxStorageBytes * RESET_FRACTION) {
    await pool.query('UPDATE storage_alert SET is_sent = false WHERE is_sent');
  } else if (usedBytes >= maxStorageBytes * ALERT_FRACTION) {
    await runTransaction(pool, async (client) => {
      // The instance that gets the row lock sends. After a failure, is_sent stays false for the next call.
      const { rowCount } = await client.query(
        'SELECT FROM storage_alert WHERE NOT is_sent FOR UPDATE SKIP LOCKED',
      );
      if (rowCount === 1) {
        await sendAlertMail(mail, usedBytes, maxStorageBytes);
        await client.query('UPDATE storage_alert SET is_sent = true');
      }
    });
  }
}
