import { createContext, useCallback, useContext, useRef, useState } from 'react';
import { QuestionOpenContext } from '../../contexts/QuestionContext.js';
import { putKeyboardAway } from '../../utils/keyboard.js';
import { Beneath } from './Cover.js';
import { QuestionCard } from './QuestionCard.js';

const AskContext = createContext(null);

/** Shows the questions asked through `useConfirm`, one at a time, above screens and sheets. */
export function QuestionProvider({ children }) {
    const [waiting, setWaiting] = useState([]);
    const asked = useRef(0);
    const [current] = waiting;

    const ask = useCallback((question) => {
        putKeyboardAway();
        const key = ++asked.current;
        return new Promise((resolve) => setWaiting((others) => [...others, { key, question, resolve }]));
    }, []);

    function answer(agreed) {
        setWaiting((all) => all.filter((other) => other !== current));
        current.resolve(agreed);
    }

    return (
        <AskContext value={ask}>
            <QuestionOpenContext value={Boolean(current)}>
                <Beneath covered={Boolean(current)}>{children}</Beneath>
                {current && <QuestionCard key={current.key} {...current.question} onAnswer={answer} />}
            </QuestionOpenContext>
        </AskContext>
    );
}

/** Gives `confirm(question)`, which takes a `QuestionCard`'s props and resolves to whether the user agreed. */
export const useConfirm = () => useContext(AskContext);
