import { useEffect, useState } from 'react'
import { useServices } from '../../context/ServicesContext'
import type { ProgressOptions } from '../../operations/backup/progress'

type TaskName = 'creating' | 'checking' | 'restoring'

export interface RunningTask {
    name: TaskName
    fraction: number
    controller: AbortController
}

interface ProgressTask {
    task: RunningTask | null
    runTask: <Result>(
        name: TaskName,
        operation: (options: ProgressOptions) => Promise<Result>,
    ) => Promise<Result>
}

/** Tracks a long operation. The screen stays awake while it runs, and unmounting aborts it. */
export function useProgressTask(): ProgressTask {
    const { keepAwake } = useServices()
    const [task, setTask] = useState<RunningTask | null>(null)
    const activeController = task?.controller

    useEffect(() => {
        if (!activeController) {
            return
        }
        const releaseLock = keepAwake.acquireLock()
        return () => {
            releaseLock()
            activeController.abort()
        }
    }, [activeController, keepAwake])

    return {
        task,
        runTask: (name, operation) => {
            const controller = new AbortController()
            const onProgress = (fraction: number): void => {
                setTask({ name, fraction, controller })
            }
            onProgress(0)
            return operation({ onProgress, signal: controller.signal }).finally(
                () => {
                    setTask(null)
                },
            )
        },
    }
}
