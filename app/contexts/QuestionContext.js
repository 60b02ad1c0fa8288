import { createContext, useContext } from 'react';

export const QuestionOpenContext = createContext(false);

/** Whether a question waits for the user's answer. */
export const useQuestionOpen = () => useContext(QuestionOpenContext);
