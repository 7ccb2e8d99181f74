import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ChoiceDialog } from '../../components/ChoiceDialog'
import { settingsSchema } from '../../domain/settings'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { updateSettings } from '../../store/settingsSlice'
import { LinkRow } from './LinkRow'

export function LanguageRow(): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const language = useAppSelector((state) => state.settings.language)
    const [isDialogOpen, setIsDialogOpen] = useState(false)

    return (
        <>
            <LinkRow
                icon="translate"
                title={t('settings.language.title')}
                description={t(`settings.language.${language}`)}
                onPress={() => {
                    setIsDialogOpen(true)
                }}
            />
            {isDialogOpen && (
                <ChoiceDialog
                    title={t('settings.language.title')}
                    options={settingsSchema.shape.language.options.map(
                        (value) => ({
                            value,
                            label: t(`settings.language.${value}`),
                        }),
                    )}
                    value={language}
                    onChange={(value) =>
                        dispatch(updateSettings({ language: value }))
                    }
                    onClose={() => {
                        setIsDialogOpen(false)
                    }}
                />
            )}
        </>
    )
}
