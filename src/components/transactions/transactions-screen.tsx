export { TransactionListScreen as TransactionsScreen } from './transaction-list-screen';
