export interface HelpTopic {
  question: string;
  answer: string;
}

export const RECORDING_TOPICS: HelpTopic[] = [
  {
    question: 'How is an unload recorded?',
    answer:
      'Connect the scale and choose a field, truck and destination. When the cart’s weight drops by at least the detection threshold, Cartload saves the difference with the time and position. Filling the cart records nothing.',
  },
  {
    question: 'What does ≈ mean?',
    answer:
      'The weight was not steady before or after that unload, so Cartload averaged the readings. For an exact weight, stand still for 3 seconds before and after unloading.',
  },
  {
    question: 'What if the scale disconnects?',
    answer:
      'Cartload reconnects by itself. If the cart comes back lighter, it asks whether to add that unload, and you can correct the weight first.',
  },
  {
    question: 'Does it record with the screen off?',
    answer:
      'Yes, as long as Cartload may use your location. Don’t swipe Cartload closed. If the Cart screen asks you to keep the app open, this device cannot record in the background.',
  },
  {
    question: 'Can I unload while the combine fills me?',
    answer:
      'The scale only sees the cart’s total weight, so grain that comes in during an unload is missing from that load. Let the combine finish first, or correct the load from the truck’s ticket.',
  },
  {
    question: 'The cart and the elevator disagree',
    answer:
      'Open Calibration and calibrate from a ticket: choose the unloads that went onto the truck and enter its certified net weight. Loads already recorded do not change.',
  },
];

export const RECORD_TOPICS: HelpTopic[] = [
  {
    question: 'I forgot to switch fields',
    answer:
      'In Transactions, select the loads and change their field together. To divide one load between two fields, open it and choose Split.',
  },
  {
    question: 'I deleted a load by mistake',
    answer: 'Open Recently deleted from Transactions and choose Restore. The load returns with its number.',
  },
  {
    question: 'How are dry bushels figured?',
    answer:
      'Each load is shrunk from its moisture to the crop’s standard moisture, then divided by the crop’s test weight. Drier grain is never scaled up, and a load with no moisture counts at its wet weight.',
  },
  {
    question: 'How do I record grain moved or sold?',
    answer: 'Open the bin or bag under Totals, choose Transfer, and pick where the grain went.',
  },
  {
    question: 'Do I need a signal in the field?',
    answer:
      'No. Every load is saved on the phone or tablet first. When you are signed in, it is backed up as soon as there is a signal again.',
  },
];
